import { useState } from 'react';
import { classifyInput, type CountInput } from '../../domain/counting';
import type { CountNotice } from '../../domain/countOutcome';
import type { CountMode } from '../../domain/types';
import { createChangeContext } from '../../services/changeContext';
import { playOutcomeFeedback } from '../../services/outcomeFeedback';
import { useServices } from '../../services/ServicesContext';
import { applyPracticeChange, startPracticeTour } from './practiceTour';

/** Runs the real counting rules and vibrations on a tour that is never stored. */
export function usePracticeTour(mode: CountMode) {
  const services = useServices();
  const [count, setCount] = useState(() => startPracticeTour(mode, createChangeContext(services)));
  const [notice, setNotice] = useState<CountNotice | null>(null);

  function recordInput(input: CountInput) {
    const outcome = classifyInput(count, input, createChangeContext(services));
    playOutcomeFeedback(services.haptics, outcome);
    setCount(applyPracticeChange(count.record, outcome.change));
    setNotice(outcome.notice);
  }

  return { count, notice, recordInput };
}
