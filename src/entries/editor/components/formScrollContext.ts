import { createContext } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { View } from 'react-native';

import { useRequiredContext } from '../../../shared/hooks/useRequiredContext';
import type { FormValues } from '../form/formValues';

export type FieldNames = readonly FieldPath<FormValues>[];

export interface FormScroll {
  /** The mounted `ErrorAnchor` views. */
  anchors: Map<View, FieldNames>;
  /** Scrolls the focused input clear of the keyboard after the next change of the form's height. */
  revealInputAfterLayout: () => void;
}

export const FormScrollContext = createContext<FormScroll | null>(null);

export function useFormScroll(): FormScroll {
  return useRequiredContext(FormScrollContext, 'FormScrollContext');
}
