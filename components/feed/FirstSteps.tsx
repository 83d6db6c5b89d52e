import { useTranslation } from 'react-i18next';
import { InkCard } from '@/components/brand/InkCard';
import { Chevron } from '@/components/ui/Chevron';
import { DividedList } from '@/components/ui/DividedList';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useCurrentCommunity } from '@/contexts/AccountContext';

const STEPS = [
  { name: 'invite', icon: 'person-add-outline', href: '/code' },
  { name: 'ask', icon: 'hand-left-outline', href: '/requests/new' },
  { name: 'post', icon: 'chatbubble-outline', href: '/posts/new' },
] as const;

/** Greets an admin whose feed is empty. */
export const FirstSteps = () => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();

  return (
    <Stack>
      <InkCard>
        <Text variant="sheetTitle" headingLevel={2}>
          {t('feed.welcome.title', { community: community.name })}
        </Text>
        <Text color="muted">{t('feed.welcome.message')}</Text>
      </InkCard>
      <Tile label={t('feed.welcome.steps')}>
        <DividedList>
          {STEPS.map(({ name, icon, href }) => (
            <ListRow
              key={name}
              href={href}
              leading={<IconBox icon={icon} tone="accent" size={40} />}
              title={t(`feed.welcome.${name}.title`)}
              isTitleStrong
              subtitle={t(`feed.welcome.${name}.detail`)}
              trailing={<Chevron />}
            />
          ))}
        </DividedList>
      </Tile>
    </Stack>
  );
};
