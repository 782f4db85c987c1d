import type { PropsWithChildren } from 'react';
import { useController, type Control } from 'react-hook-form';
import { MAX_STOP_NAME_LENGTH } from '../../domain/limits';
import type { StopFormValues } from '../../domain/stopForm';
import type { StopSetup } from '../../domain/types';
import { useLocalization } from '../../i18n/useLocalization';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';
import { GroupSizeField } from './GroupSizeField';
import { ModeField } from './ModeField';

export interface StopFieldsProps extends PropsWithChildren {
  control: Control<StopFormValues, unknown, StopSetup>;
  stopIndex: number;
  isModeLocked?: boolean;
  onNameChange?: (name: string) => void;
}

/** The fields of `useStopForm`. `children` follow the mode. */
export function StopFields({
  control,
  stopIndex,
  isModeLocked = false,
  onNameChange,
  children,
}: StopFieldsProps) {
  const { t } = useLocalization();
  const { field: direction } = useController({
    control,
    name: 'direction',
    rules: { deps: 'groupSize' },
  });
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: name } = useController({ control, name: 'name' });
  return (
    <>
      <GroupSizeField control={control} isOptional={direction.value === 'up'} />
      <Section label={t('setup.direction')}>
        <SegmentedControl
          label={t('setup.direction')}
          options={[
            { value: 'up', label: t('setup.up'), icon: 'ArrowUp' },
            { value: 'down', label: t('setup.down'), icon: 'ArrowDown' },
          ]}
          value={direction.value}
          onChange={direction.onChange}
        />
      </Section>
      <ModeField value={mode.value} onChange={mode.onChange} isLocked={isModeLocked} />
      {children}
      <TextField
        label={t('stop.name')}
        placeholder={t('stop.defaultName', { number: stopIndex + 1 })}
        maxLength={MAX_STOP_NAME_LENGTH}
        value={name.value}
        onChangeText={text => {
          name.onChange(text);
          onNameChange?.(text);
        }}
      />
    </>
  );
}
