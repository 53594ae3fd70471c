import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useFormScroll, type FieldNames } from './formScrollContext';

/** A view that `FormScrollView` scrolls to when one of the fields in `names` has an error. */
export function ErrorAnchor({
  names,
  ...viewProps
}: ViewProps & { names: FieldNames }): ReactElement {
  const { anchors } = useFormScroll();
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
