import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import type { DraftControl } from '@/hooks/plan/usePlanForm';
import { useDisplay } from '@/hooks/useDisplay';
import { KIND_ICONS } from '@/lib/theme';
import { focusInput } from '@/platform/focus';
import { drawableTitle } from '@/utils/titles';

import Glyph from '../text/Glyph';
import TextField from '../text/TextField';

type TitleFieldProps = {
  control: DraftControl;
  isShort: boolean;
  takesFocus: boolean;
  onDone: () => void;
};

function TitleField(props: TitleFieldProps): ReactElement {
  const { control, isShort, takesFocus, onDone } = props;
  const { field, fieldState } = useController({ control, name: 'title' });
  const kind = useWatch({ control, name: 'kind' });
  const { palette, t } = useDisplay();

  const inputRef = useRef<TextInput>(null);

  const register = field.ref;

  // The form puts the cursor here when the name stops Save.
  useEffect(() => register({ focus: () => focusInput(inputRef.current) }), [register]);

  useEffect(() => {
    if (takesFocus) focusInput(inputRef.current);
  }, [takesFocus]);

  return (
    <View className={`justify-center ${isShort ? 'h-11' : 'h-[50px]'}`}>
      {/* It has no maxLength, which counts half emoji and would cut a pasted title silently. */}
      <TextField
        ref={inputRef}
        testID="plan-title"
        aria-label={t('plan.title')}
        placeholder={t('plan.title')}
        isWrong={fieldState.invalid}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={drawableTitle(field.value)}
        className="flex-1 pl-12 pr-4"
        onChangeText={field.onChange}
        onSubmitEditing={onDone}
      />
      <View className="absolute left-4" style={{ pointerEvents: 'none' }}>
        <Glyph name={KIND_ICONS[kind]} size={22} color={palette.kinds[kind].edge} />
      </View>
    </View>
  );
}

export default memo(TitleField);
