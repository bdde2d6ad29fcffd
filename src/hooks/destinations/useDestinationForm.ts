import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import type { Destination } from '../../domain/destinations';
import {
  createDestinationFormValues,
  destinationFormSchema,
  type DestinationFormValues,
  type DestinationInput,
} from '../../domain/explore/destinationForm';
import { saveDestination } from '../../store/destinations/destinationThunks';
import { useAppDispatch } from '../storeHooks';
import { useAsyncAction } from '../useAsyncAction';

export type DestinationFormControl = Control<DestinationFormValues, unknown, DestinationInput>;

export interface DestinationFormOptions {
  /** Omit to create a custom destination. */
  destination?: Destination;
  initialName?: string;
}

export function useDestinationForm({ destination, initialName }: DestinationFormOptions) {
  const dispatch = useAppDispatch();
  const values = createDestinationFormValues(destination);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(destinationFormSchema),
    mode: 'onTouched',
    defaultValues: { ...values, name: initialName ?? values.name },
  });
  const [submitForm, isSaving] = useAsyncAction((onSaved: (destinationId: string) => void) =>
    handleSubmit(async (input) => onSaved(await dispatch(saveDestination(input, destination))))(),
  );
  return { control, reset, isDirty: formState.isDirty, submitForm, isSaving };
}
