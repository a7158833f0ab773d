import { router } from 'expo-router';

export function openTasbih(dhikrId: string): void {
  router.navigate(`/worship/tasbih/${dhikrId}`);
}
