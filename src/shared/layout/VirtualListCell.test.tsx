import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { VirtualListCell } from './VirtualListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 72 } } };

function NameList({ names }: { names: string[] }): ReactElement {
  return (
    <FlashList
      data={names}
      CellRendererComponent={VirtualListCell}
      renderItem={({ item: name }) => <Text>{name}</Text>}
    />
  );
}

describe('VirtualListCell', () => {
  it('ignores a layout event that arrives after its row was removed', async () => {
    render(<NameList names={['Maren']} />);
    await screen.findByText('Maren');
    const { onLayout } = screen.root.findByType(VirtualListCell).findByType(View).props;

    await screen.rerenderAsync(<NameList names={[]} />);

    expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
  });
});
