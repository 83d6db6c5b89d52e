import type { MentionText } from '@hourkin/domain/mentions';
import { Link } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import {
  findFoldIndex,
  splitPostText,
  truncateSegments,
  type TextSegment,
} from '@/lib/feed/postText';

interface PostTextProps {
  text: MentionText;
  isFoldable?: boolean;
}

/** The text of a post or a reply, with its links and mentions. */
export const PostText = ({ text, isFoldable = false }: PostTextProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The body stops matching when a list recycles the card for another post.
  const [expandedBody, setExpandedBody] = useState<string | null>(null);
  const isExpanded = expandedBody === text.body;
  const foldIndex = isFoldable ? findFoldIndex(text.body) : null;
  const segments = splitPostText(text);
  const visibleSegments =
    foldIndex === null || isExpanded ? segments : truncateSegments(segments, foldIndex);

  const renderSegment = (segment: TextSegment, index: number) =>
    segment.kind === 'text' ? (
      segment.text
    ) : (
      <Link
        key={index}
        href={segment.href}
        {...(segment.kind === 'link' && { target: '_blank', rel: 'noopener noreferrer' })}
        style={[styles[segment.kind], { color: colors.brand }]}
      >
        {segment.text}
      </Link>
    );

  return (
    <View>
      <Text selectable={!isFoldable || undefined}>{visibleSegments.map(renderSegment)}</Text>
      {foldIndex !== null && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpandedBody(isExpanded ? null : text.body)}
          style={styles.toggle}
        >
          <Text variant="secondaryStrong" color="brand">
            {t(isExpanded ? 'feed.post.readLess' : 'feed.post.readMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  mention: { fontWeight: typography.bodyStrong.fontWeight },
  toggle: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    margin: -spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
});
