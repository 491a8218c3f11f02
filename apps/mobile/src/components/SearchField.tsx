import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 300;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
}));
