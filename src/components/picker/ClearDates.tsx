import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';

import Touchable from '../buttons/Touchable';
import Typography from '../text/Typography';

function ClearDates({ onSet }: { onSet: (range: null) => void }): ReactElement {
  const { t } = useDisplay();

  return (
    <Touchable
      testID="range-clear"
      aria-label={t('picker.clearDates')}
      className="h-11 min-w-11 justify-center px-1.5"
      onPress={() => onSet(null)}
    >
      <Typography variant="control" color="accent" maxScale={1.1}>
        {t('picker.clear')}
      </Typography>
    </Touchable>
  );
}

export default memo(ClearDates);
