import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSectionReference } from '../../../i18n/formatSectionReference';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useSectionLink } from '../hooks/useSectionLink';

export function SectionLink({ sectionId }: { sectionId: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isLocked, openSection } = useSectionLink(sectionId);
  const reference = formatSectionReference(t, sectionId);
  return (
    <Touchable
      role="button"
      label={isLocked ? `${reference}, ${t('subscription.premium')}` : reference}
      onPress={openSection}
      style={styles.target}
    >
      <View style={styles.pill}>
        {isLocked && <Icon icon={Lock} size={12} />}
        <Text variant="label" color="primaryText">
          {sectionId}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
    backgroundColor: colors.primaryTint,
  },
}));
