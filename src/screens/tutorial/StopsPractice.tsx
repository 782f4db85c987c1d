import { useState } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StopRow } from '../../components/StopRow';
import { useLocalization } from '../../i18n/useLocalization';
import { createChangeContext } from '../../services/changeContext';
import { useServices } from '../../services/ServicesContext';
import { PracticePanel } from './PracticePanel';
import { countWholeGroup, openNextStop, startPracticeTour } from './practiceTour';

/** One prompt per stop to save. */
const PROMPTS = ['prompt', 'promptAgain'] as const;

export function StopsPractice() {
  const { t, formatTourTitle } = useLocalization();
  const services = useServices();
  const [count, setCount] = useState(() => {
    const context = createChangeContext(services);
    return countWholeGroup(startPracticeTour('simple', context), context);
  });
  const prompt = PROMPTS[count.stop.index] ?? 'done';

  function handleSave() {
    const context = createChangeContext(services);
    setCount(countWholeGroup(openNextStop(count, context), context));
  }

  return (
    <PracticePanel prompt={t(`tutorial.stops.${prompt}`)}>
      <Section label={formatTourTitle(count.record.tour)}>
        <RowGroup>
          {count.record.stops.slice(0, PROMPTS.length).map(stop => (
            <StopRow key={stop.id} stop={stop} report={count.record} />
          ))}
        </RowGroup>
      </Section>
      {prompt !== 'done' && <Button icon="Check" label={t('counter.save')} onPress={handleSave} />}
    </PracticePanel>
  );
}
