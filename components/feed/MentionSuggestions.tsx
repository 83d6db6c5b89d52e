import type { MentionTarget } from '@hourkin/domain/mentions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useMemberSearch } from '@/hooks/members/useMembers';

interface MentionSuggestionsProps {
  search: string;
  onSelect: (target: MentionTarget) => void;
}

const MAX_SUGGESTIONS = 4;

export const MentionSuggestions = ({ search, onSelect }: MentionSuggestionsProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const user = useCurrentUser();
  const { data } = useMemberSearch(search);
  // The previous results stay while the next load, so that the layout does not jump on each key.
  const [results, setResults] = useState(data);
  if (data && data !== results) setResults(data);

  const members = results?.filter(({ id }) => id !== user.id).slice(0, MAX_SUGGESTIONS) ?? [];
  if (members.length === 0) return null;

  return (
    <Tile label={t('feed.composer.mentionSuggestions')}>
      {/* One line, so that the text stays visible above a small phone's keyboard. */}
      <ScrollView
        horizontal
        aria-live="polite"
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.suggestions}
      >
        {members.map((member) => (
          <Touchable
            key={member.id}
            aria-label={t('feed.composer.mention', { name: member.display_name })}
            onPress={() => onSelect({ user_id: member.id, display_name: member.display_name })}
            style={[styles.suggestion, { backgroundColor: colors.brandSoft }]}
          >
            <Avatar member={member} size={28} />
            <Text variant="secondaryStrong" color="brand" numberOfLines={1}>
              {member.display_name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Tile>
  );
};

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 240,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    outlineOffset: -2,
  },
});
