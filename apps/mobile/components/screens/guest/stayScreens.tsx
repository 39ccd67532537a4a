import type { ComponentType } from 'react';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { GuestCheckout } from '../checkout/GuestCheckout';
import { GuestMessages } from '../messages/GuestMessages';
import { Places } from '../places/Places';
import { PlanEditor } from '../plans/PlanEditor';
import { Plans } from '../plans/Plans';
import { Waiting } from './Waiting';

/** Holds back a screen that needs `useStay` until the server has opened the stay. */
const withStay = (Screen: ComponentType) =>
  function StayScreen() {
    return useGuidebook().stay ? <Screen /> : <Waiting />;
  };

export const CheckoutScreen = withStay(GuestCheckout);
export const MessagesScreen = withStay(GuestMessages);
export const PlacesScreen = withStay(Places);
export const PlanScreen = withStay(PlanEditor);
export const PlansScreen = withStay(Plans);
