import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Typography from '../text/Typography';

type SectionProps = { title: string; children: ReactNode };

export default function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="gap-1">
      <Typography role="heading" variant="control" color="second" className="px-4">
        {title}
      </Typography>
      {children}
    </View>
  );
}
