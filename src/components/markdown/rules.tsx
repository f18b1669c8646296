import type { TextStyle } from 'react-native';
import { Text as NativeText } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { openExternalUrl } from '@/core/links';
import type { TextVariant } from '@/tokens';

import { CodeBlock, Divider, Heading, ListItem, Quote, Table, TableCell, TableRow } from './blocks';

const VARIANT_BY_BLOCK_TYPE: Record<string, TextVariant> = {
  heading1: 'heading',
  heading2: 'heading',
  heading3: 'bodyStrong',
  heading4: 'bodyStrong',
  heading5: 'captionStrong',
  heading6: 'captionStrong',
  th: 'captionStrong',
  td: 'caption',
};

/** markdown-it writes a table column's alignment as `style="text-align:right"` on each cell. */
function getTextAlign(block: ASTNode | undefined) {
  return block?.attributes.style?.replace('text-align:', '') as TextStyle['textAlign'];
}

function getListMarker(item: ASTNode, list: ASTNode | undefined) {
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

function countColumns(table: ASTNode) {
  const headerRow = table.children[0]?.children[0];
  return headerRow?.children.length ?? 1;
}

const renderHeading: RenderFunction = (node, children) => (
  <Heading key={node.key}>{children}</Heading>
);
const renderList: RenderFunction = (node, children) => (
  <Box key={node.key} gap="sm">
    {children}
  </Box>
);
const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.key}>{children}</TableCell>
);
const renderCode: RenderFunction = (node) => <CodeBlock key={node.key} code={node.content} />;

/** The third argument of a rule lists the node's ancestors, nearest first. */
export const MARKDOWN_RULES: RenderRules = {
  body: (node, children) => (
    <Box key={node.key} gap="md">
      {children}
    </Box>
  ),
  textgroup: (node, children, [block]) => (
    <Text
      key={node.key}
      role={block?.type.startsWith('heading') ? 'heading' : undefined}
      variant={(block && VARIANT_BY_BLOCK_TYPE[block.type]) ?? 'paragraph'}
      selectable
      style={{ textAlign: getTextAlign(block) }}
    >
      {children}
    </Text>
  ),
  text: (node) => node.content,
  code_inline: (node, _children, _ancestors, styles) => (
    <NativeText key={node.key} style={styles.code_inline}>
      {node.content}
    </NativeText>
  ),
  link: (node, children, _ancestors, styles) => (
    <NativeText
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => openExternalUrl(node.attributes.href)}
    >
      {children}
    </NativeText>
  ),
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <ListItem key={node.key} marker={getListMarker(node, list)}>
      {children}
    </ListItem>
  ),
  blockquote: (node, children) => <Quote key={node.key}>{children}</Quote>,
  code_block: renderCode,
  fence: renderCode,
  hr: (node) => <Divider key={node.key} />,
  table: (node, children) => (
    <Table key={node.key} columnCount={countColumns(node)}>
      {children}
    </Table>
  ),
  tr: (node, children, [section]) => (
    <TableRow key={node.key} isHeader={section?.type === 'thead'}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,
};
