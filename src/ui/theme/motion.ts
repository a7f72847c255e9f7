import { Easing } from 'react-native-reanimated';

/** Reanimated skips an animation with this configuration when the system asks for reduced motion. */
export const EASE_OUT_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
