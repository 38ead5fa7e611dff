import { openURL } from 'expo-linking';

/** Hands a mailto: or tel: link to the device. No platform can say beforehand whether that will work. */
export function handOver(link: string): Promise<boolean> {
  return openURL(link).then(
    () => true,
    () => false,
  );
}
