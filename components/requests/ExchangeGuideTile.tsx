import { useTranslation } from 'react-i18next';
import { DividedList } from '@/components/ui/DividedList';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';

const STEPS = [
  { name: 'ask', icon: 'hand-right-outline' },
  { name: 'help', icon: 'time-outline' },
  { name: 'review', icon: 'star-outline' },
] as const;

export const ExchangeGuideTile = () => {
  const { t } = useTranslation();
  return (
    <Tile label={t('requests.guide.label')}>
      <DividedList>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconBox icon={icon} />}
            title={t(`requests.guide.${name}.title`)}
            subtitle={t(`requests.guide.${name}.message`)}
          />
        ))}
      </DividedList>
    </Tile>
  );
};
