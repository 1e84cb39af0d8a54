import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useInputStyle } from './field';
import { IconButton } from './IconButton';
import { t } from './translate';
import { space, touchTarget, useColors } from './theme';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  input?: ComponentProps<typeof TextInput>;
}

export function SearchField({ label, value, onChange, input }: Props): ReactElement {
  const colors = useColors();
  const look = useInputStyle();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={80}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={{ ...look, paddingStart: touchTarget, paddingEnd: value === '' ? space.sm : touchTarget }}
      />
      <View aria-hidden style={styles.icon}>
        <Search size={18} color={colors.muted} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon={X} label={t('common.clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
