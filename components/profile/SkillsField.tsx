import { SKILLS, type Skill } from '@hourkin/domain/skills';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Selectable } from '@/components/form/Selectable';
import { useField, type FieldProps } from '@/components/form/useField';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { SKILL_ICONS } from '@/constants/icons';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Any number of skills, as chips. A chosen chip shows a tick in place of its icon. */
export const SkillsField = ({ value, onChange, ...description }: FieldProps<Skill[]>) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const field = useField(description);

  return (
    <FieldFrame field={field}>
      <Row role="group" {...field.ariaProps} isWrapping>
        {SKILLS.map((skill) => {
          const isChecked = value.includes(skill);
          const label = t(`skills.${skill}`);
          return (
            <Selectable
              key={skill}
              role="checkbox"
              label={label}
              isChecked={isChecked}
              onPress={() =>
                onChange(isChecked ? value.filter((other) => other !== skill) : [...value, skill])
              }
              style={[styles.chip, { backgroundColor: isChecked ? colors.brand : colors.well }]}
            >
              <IconLabel
                icon={isChecked ? 'checkmark' : SKILL_ICONS[skill]}
                label={label}
                variant="secondaryStrong"
                color={isChecked ? 'onBrand' : 'text'}
              />
            </Selectable>
          );
        })}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
