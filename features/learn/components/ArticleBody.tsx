import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  hasParents,
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';

import { parseArticleLink } from '@/domain/article-links';
import { AppText } from '@/shared/components/AppText';
import { Divider } from '@/shared/components/Card';
import { RADII, SPACING } from '@/shared/constants/layout';
import { FONT_FAMILIES } from '@/shared/constants/typography';
import { useTheme } from '@/shared/hooks/useTheme';

import { useOpenArticleLink } from '../hooks/useOpenArticleLink';

/** The same syntax as the content admin's preview. Anything else is shown as typed. */
const parser = new MarkdownIt({ html: false, linkify: false, typographer: false }).disable([
  'backticks',
  'code',
  'fence',
  'image',
  'strikethrough',
  'table',
]);
parser.validateLink = (address: string) => parseArticleLink(address) !== null;

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={parser} rules={RULES}>
      {markdown}
    </Markdown>
  );
}

function Link({ address, children }: { address: string; children: ReactNode }): ReactElement {
  const openLink = useOpenArticleLink();
  const { colors } = useTheme();
  return (
    <Text
      role="link"
      onPress={() => openLink(address)}
      style={[styles.link, { color: colors.accent }]}
    >
      {children}
    </Text>
  );
}

function Callout({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.callout, { backgroundColor: colors.accentContainer }]}>{children}</View>
  );
}

function renderTextGroup(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactElement {
  const parentType = parents[0]?.type ?? '';
  if (parentType.startsWith('heading')) {
    // The article's title is the screen's only first-level heading.
    const headingLevel = ['heading1', 'heading2'].includes(parentType) ? 2 : 3;
    return (
      <AppText
        key={node.key}
        variant={headingLevel === 2 ? 'large' : 'heading'}
        weight="semibold"
        headingLevel={headingLevel}
        style={styles.heading}
      >
        {children}
      </AppText>
    );
  }
  const weight = hasParents(parents, 'blockquote') ? 'medium' : 'regular';
  return (
    <AppText key={node.key} variant="lead" weight={weight}>
      {children}
    </AppText>
  );
}

function renderList(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <View key={node.key} role="list" style={styles.list}>
      {children}
    </View>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactElement {
  const isOrdered = list?.type === 'ordered_list';
  const marker = isOrdered ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <View key={node.key} role="listitem" style={styles.listItem}>
      <AppText
        aria-hidden={!isOrdered}
        variant="lead"
        weight="semibold"
        color="accent"
        style={isOrdered && styles.number}
      >
        {marker}
      </AppText>
      <View style={[styles.list, styles.listItemContent]}>{children}</View>
    </View>
  );
}

function renderBlock(node: ASTNode, children: ReactNode[]): ReactElement {
  return <View key={node.key}>{children}</View>;
}

function renderLink(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <Link key={node.key} address={String(node.attributes.href)}>
      {children}
    </Link>
  );
}

/** Inline nodes set no size or colour of their own, so that they inherit their text group's. */
const RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading1: renderBlock,
  heading2: renderBlock,
  heading3: renderBlock,
  heading4: renderBlock,
  heading5: renderBlock,
  heading6: renderBlock,
  paragraph: renderBlock,
  blockquote: (node, children) => <Callout key={node.key}>{children}</Callout>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  hr: (node) => <Divider key={node.key} />,
  textgroup: renderTextGroup,
  text: (node) => node.content,
  softbreak: () => ' ',
  // Outside emphasis, a hard break already separates two text groups.
  hardbreak: (_node, _children, parents) => (hasParents(parents, 'textgroup') ? '\n' : null),
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
  // Outfit has no italic, and iOS does not synthesise one.
  em: (node, children) => (
    <Text key={node.key} style={styles.emphasis}>
      {children}
    </Text>
  ),
  link: renderLink,
  blocklink: renderLink,
};

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingBottom: SPACING.md },
  heading: { paddingTop: SPACING.md },
  callout: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.banner },
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listItemContent: { flex: 1 },
  number: { minWidth: SPACING.gutter },
  strong: { fontFamily: FONT_FAMILIES.semibold },
  emphasis: { fontFamily: FONT_FAMILIES.medium },
  link: { fontFamily: FONT_FAMILIES.semibold, textDecorationLine: 'underline' },
});
