import { createContext, useEffect, useRef, type ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';

import { useRequiredContext } from '../../../shared/hooks/useRequiredContext';
import type { FormValues } from '../form/formValues';

type FieldNames = readonly FieldPath<FormValues>[];
export type ErrorAnchors = Map<View, FieldNames>;

export const ErrorAnchorContext = createContext<ErrorAnchors | null>(null);

/** A view that `FormScrollView` scrolls to when one of the fields in `names` has an error. */
export function ErrorAnchor({
  names,
  ...viewProps
}: ViewProps & { names: FieldNames }): ReactElement {
  const anchors = useRequiredContext(ErrorAnchorContext, 'ErrorAnchorContext');
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) {
      return undefined;
    }
    anchors.set(view, names);
    return () => {
      anchors.delete(view);
    };
  }, [anchors, names]);

  return <View ref={viewRef} collapsable={false} {...viewProps} />;
}
