import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createStopFormSchema, toStopFormValues, type StopFormValues } from '../../domain/stopForm';
import type { StopSetup } from '../../domain/types';

export function useStopForm(
  initialSetup: StopSetup,
): UseFormReturn<StopFormValues, unknown, StopSetup> {
  return useForm({
    defaultValues: toStopFormValues(initialSetup),
    resolver: valibotResolver(createStopFormSchema(initialSetup.groupSize)),
  });
}
