import { type ReactElement, useEffect, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { DraftControl } from '@/hooks/usePlanForm';
import { FONTS, KIND_ICONS } from '@/lib/theme';
import { focusInput } from '@/platform/focus';

import Glyph from '../text/Glyph';

type TitleFieldProps = { control: DraftControl; height: number; takesFocus: boolean };

export default function TitleField({ control, height, takesFocus }: TitleFieldProps): ReactElement {
  const { field } = useController({ control, name: 'title' });
  const kind = useWatch({ control, name: 'kind' });
  const { palette, theme, textScale, t } = useDisplay();

  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (takesFocus && inputRef.current) focusInput(inputRef.current);
  }, [takesFocus]);

  return (
    <View className="justify-center" style={{ height }}>
      {/* It has no maxLength, which counts half emoji and would cut a pasted title silently. */}
      <TextInput
        ref={inputRef}
        testID="plan-title"
        aria-label={t('plan.title')}
        placeholder={t('plan.title')}
        placeholderTextColor={palette.past}
        selectionColor={palette.accent}
        keyboardAppearance={theme}
        allowFontScaling={false}
        autoComplete="off"
        enterKeyHint="done"
        value={field.value}
        className="flex-1 rounded-group py-0 pl-12 pr-4"
        style={{
          fontFamily: FONTS.medium,
          fontSize: 17 * textScale,
          color: palette.text,
          backgroundColor: palette.group,
          outlineColor: palette.accent
        }}
        onChangeText={field.onChange}
      />
      <View className="absolute left-4" style={{ pointerEvents: 'none' }}>
        <Glyph name={KIND_ICONS[kind]} size={22} color={palette.kinds[kind].edge} />
      </View>
    </View>
  );
}
