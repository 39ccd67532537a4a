import { colors } from '@/constants/tokens';

/** Screens draw their own header, so that it is the same on every platform. */
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
