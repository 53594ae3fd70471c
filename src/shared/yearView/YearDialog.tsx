import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { requiredYearTextSchema } from '../../domain/schemas/fieldSchemas';
import { toIntegerText } from '../../domain/years';
import { Button } from '../components/Button';
import { FormYearInput } from '../forms/FormYearInput';
import { Dialog } from '../overlay/Dialog';
import { useCurrentOverlay } from '../overlay/useOverlay';
import { useWorldStore } from '../state/appContext';

const formSchema = z.object({ year: requiredYearTextSchema });

/** Sets the selected year from typed text. */
export function YearDialog(): ReactElement {
  const selectedYear = useWorldStore((state) => state.selectedYear);
  const selectYear = useWorldStore((state) => state.selectYear);
  const { close } = useCurrentOverlay();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { year: toIntegerText(selectedYear) },
  });

  const submitYear = handleSubmit(({ year }) => {
    selectYear(year);
    close();
  });

  return (
    <Dialog
      title="Choose a year"
      message="The chart and the maps show your world as it was then."
      actions={
        <>
          <Button label="Cancel" onPress={close} />
          <Button label="Show year" variant="primary" onPress={submitYear} />
        </>
      }
    >
      <FormYearInput
        autoFocus
        selectTextOnFocus
        control={control}
        name="year"
        label="Year"
        returnKeyType="done"
        onSubmitEditing={() => submitYear()}
      />
    </Dialog>
  );
}
