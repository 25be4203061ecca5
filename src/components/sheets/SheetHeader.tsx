import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';

import RoundButton from '../buttons/RoundButton';
import Typography from '../text/Typography';

export const SHEET_HEADER_HEIGHT = 58;

export type SheetHeading = {
  title: string;
  subtitle?: string;
  closeTestID: string;

  /** A round button for the right-hand corner. */
  action?: ReactNode;
};

// Bottom-sheet makes its handle from a component and passes it none of our props.
export const SheetHeadingContext = createContext<SheetHeading & { onClose: () => void }>(null!);

/** The sheet's handle. Only this drags it, so that scrolling inside never pulls it shut. */
export default function SheetHeader(): ReactElement {
  const { title, subtitle, closeTestID, action, onClose } = useContext(SheetHeadingContext);
  const { t } = useDisplay();

  return (
    <View className="flex-row items-center gap-2 px-4 pt-1" style={{ height: SHEET_HEADER_HEIGHT }}>
      <RoundButton testID={closeTestID} icon="close" label={t('close')} onPress={onClose} />
      <View className="flex-1">
        <Typography
          role="heading"
          variant="heading"
          maxScale={subtitle ? 1 : 1.15}
          numberOfLines={2}
          className="text-center"
        >
          {title}
        </Typography>
        {subtitle && (
          <Typography
            testID="sheet-subtitle"
            variant="small"
            color="second"
            maxScale={1}
            className="text-center"
          >
            {subtitle}
          </Typography>
        )}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}
