import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { COLUMN } from './Page';
import { Txt } from './Txt';

/** Back, or Home for a screen that was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type Props = {
  title: string;
  subtitle?: string;
  /** A tab's own screen, which has the heavier title and no way back. */
  topLevel?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the title row. */
  children?: ReactNode;
};

export function PageHeader({ title, subtitle, topLevel, leading, trailing, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-rule bg-card" style={{ paddingTop: top }}>
      <View className={`${COLUMN} gap-1.5 px-4 ${topLevel ? 'py-3' : 'py-2'}`}>
        <View className="min-h-11 flex-row items-center gap-3">
          {leading ?? (!topLevel && <IconButton label="Back" icon="arrow-back" onPress={goBack} />)}
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <View className="shrink grow basis-[7rem]">
              <Txt look={topLevel ? 'heading' : 'title'} level={1} numberOfLines={2}>
                {title}
              </Txt>
              {subtitle ? (
                <Txt look={topLevel ? 'small' : 'detail'} ink="muted" numberOfLines={3}>
                  {subtitle}
                </Txt>
              ) : null}
            </View>
            {trailing}
          </View>
        </View>
        {children}
      </View>
    </View>
  );
}
