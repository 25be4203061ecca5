import { type ReactElement, useState } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { STORE_MODES, storeMode } from '@/storage/purchaseRecords';

import Segments from '../buttons/Segments';
import Section from '../views/Section';

/** For development builds: makes the local store unreachable, or makes it refuse. */
export default function StoreModeSetting(): ReactElement {
  const { t } = useDisplay();

  const [mode, setMode] = useState(storeMode.load() ?? 'normal');

  return (
    <Section title={t('settings.storeMode')}>
      <Segments
        name="store-mode"
        values={STORE_MODES}
        value={mode}
        textOf={(value) => t(`choice.${value}`)}
        onChange={(chosen) => storeMode.save(chosen) && setMode(chosen)}
      />
    </Section>
  );
}
