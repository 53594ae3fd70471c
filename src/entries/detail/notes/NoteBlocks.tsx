import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { NoteBlock } from '../../../domain/notes/noteTree';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { useTheme } from '../../../shared/theme/useTheme';
import { NoteText } from './NoteText';

interface NoteBlocksProps {
  /** The entry whose notes contain `blocks`. */
  source: Entry;
  blocks: readonly NoteBlock[];
}

function Block({ source, block }: { source: Entry; block: NoteBlock }): ReactElement {
  const { tw } = useTheme();
  switch (block.kind) {
    case 'paragraph':
      return <NoteText source={source} spans={block.spans} />;
    case 'heading':
      return <NoteText source={source} spans={block.spans} headingLevel={block.level} />;
    case 'quote':
      return (
        <View style={tw.style(`gap-2 border-l-[3px] border-${source.type}-accent py-0.5 pl-3`)}>
          <NoteBlocks source={source} blocks={block.blocks} />
        </View>
      );
    case 'list':
      return (
        <View style={tw`gap-1`}>
          {block.items.map(({ marker, blocks }, index) => (
            <View key={index} style={tw`flex-row gap-1.5`}>
              <Text
                style={tw.style(`type-body min-w-4 text-center font-bold text-${source.type}-text`)}
              >
                {marker}
              </Text>
              <View style={tw`flex-1 gap-1`}>
                <NoteBlocks source={source} blocks={blocks} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'rule':
      return <View style={tw`my-1.5 h-0.5 w-16 self-center rounded-full bg-outline`} />;
  }
}

export function NoteBlocks({ source, blocks }: NoteBlocksProps): ReactElement[] {
  return blocks.map((block, index) => <Block key={index} source={source} block={block} />);
}
