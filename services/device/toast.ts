import { toast } from 'sonner-native';

export function tellDone(message: string): void {
  toast.success(message);
}

export function tellFailed(message: string): void {
  toast.error(message, { duration: 8000 });
}
