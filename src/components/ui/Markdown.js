import { useStore } from 'jotai';
import { memo } from 'react';
import { Text, View } from 'react-native';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';

import { openLink } from '../../state/ui/actions.js';
import { createStylesHook, FONT_FAMILIES, SPACING } from '../../styles/theme.js';

const HEADING_TYPES = ['heading1', 'heading2', 'heading3', 'heading4', 'heading5', 'heading6'];

// The library's default parser has `typographer` on, which turns "(c)" into "©".
const parser = new MarkdownIt();

function Link({ url, ...textProps }) {
  const store = useStore();
  return <Text role="link" onPress={() => openLink(store, url)} {...textProps} />;
}

function renderHeading(node, children, parents, styles) {
  return (
    <View key={node.key} accessible role="heading" style={styles.heading}>
      {children}
    </View>
  );
}

function renderLink(node, children, parents, styles) {
  return (
    <Link key={node.key} url={node.attributes.href} style={styles.link}>
      {children}
    </Link>
  );
}

const RENDER_RULES = {
  ...Object.fromEntries(HEADING_TYPES.map((type) => [type, renderHeading])),
  link: renderLink,
  blocklink: renderLink,
  // Images are omitted: they fail offline, and a request reveals the reader's IP address.
  image: () => null,
  // As in the console's preview, a single line break is a space.
  softbreak: (node) => <Text key={node.key}> </Text>,
};

export const Markdown = memo(function Markdown({ source }) {
  return (
    <MarkdownDisplay markdownit={parser} rules={RENDER_RULES} style={useStyles()}>
      {source}
    </MarkdownDisplay>
  );
});

const useStyles = createStylesHook(({ colors, fonts }) => {
  const blockStyle = { borderColor: colors.border, backgroundColor: colors.surface };
  const listMarker = { marginLeft: SPACING.xs, marginRight: SPACING.md };
  return {
    body: { ...fonts.bodyLarge, color: colors.text },
    heading: { marginTop: SPACING.xl, marginBottom: SPACING.xs },
    ...Object.fromEntries(HEADING_TYPES.map((type) => [type, fonts.titleMedium])),
    heading1: fonts.headlineMedium,
    heading2: { ...fonts.titleLarge, color: colors.primary },
    paragraph: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
    strong: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    link: { color: colors.info },
    list_item: { marginVertical: SPACING.xs },
    bullet_list_icon: { ...listMarker, fontFamily: FONT_FAMILIES.bold },
    ordered_list_icon: listMarker,
    blockquote: { ...blockStyle, borderColor: colors.gold, paddingHorizontal: SPACING.md },
    code_inline: { ...blockStyle, padding: 0 },
    code_block: blockStyle,
    fence: blockStyle,
    table: blockStyle,
    th: { fontFamily: FONT_FAMILIES.bold },
    tr: { borderColor: colors.border },
    hr: { marginVertical: SPACING.md, backgroundColor: colors.border },
  };
});
