import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef
} from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { TOUCH_SIZE } from '@/lib/constants';
import { moveFocusTo } from '@/platform/focus';

import RoundButton from '../buttons/RoundButton';
import Typography from '../text/Typography';

const PADDING = 8;
export const SHEET_HEADER_HEIGHT = TOUCH_SIZE + PADDING * 2;

export type SheetHeading = {
  title: string;
  subtitle?: ReactNode;
  closeTestID: string;

  /** A round button for the right-hand corner. */
  action?: ReactNode;

  /** The sheet's content takes the focus, and Close does not. */
  leavesFocus?: boolean;
};

// Bottom-sheet makes its handle from a component and passes it none of our props.
export const SheetHeadingContext = createContext<SheetHeading & { onClose: () => void }>(null!);

/** The sheet's handle. Only this drags it, so that scrolling inside never pulls it shut. */
export default function SheetHeader(): ReactElement {
  const { title, subtitle, closeTestID, action, leavesFocus, onClose } =
    useContext(SheetHeadingContext);
  const { t } = useDisplay();

  const closeRef = useRef<View>(null);

  useEffect(() => {
    if (!leavesFocus) moveFocusTo(closeRef.current);
  }, [leavesFocus]);

  return (
    <View className="flex-row items-center gap-2 px-4" style={{ height: SHEET_HEADER_HEIGHT }}>
      <RoundButton
        ref={closeRef}
        testID={closeTestID}
        icon="close"
        label={t('close')}
        onPress={onClose}
      />
      <View className="flex-1">
        <Typography
          role="heading"
          variant="heading"
          maxScale={1}
          numberOfLines={2}
          className="text-center"
        >
          {title}
        </Typography>
        {subtitle}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}
