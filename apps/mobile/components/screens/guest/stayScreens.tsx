import type { ComponentType } from 'react';
import { GuestCheckout } from '../checkout/GuestCheckout';
import { GuestMessages } from '../messages/GuestMessages';
import { Places } from '../places/Places';
import { PlanEditor } from '../plans/PlanEditor';
import { Plans } from '../plans/Plans';
import { WithStay } from './WithStay';

const withStay = (Screen: ComponentType) =>
  function StayScreen() {
    return (
      <WithStay>
        <Screen />
      </WithStay>
    );
  };

export const CheckoutScreen = withStay(GuestCheckout);
export const MessagesScreen = withStay(GuestMessages);
export const PlacesScreen = withStay(Places);
export const PlanScreen = withStay(PlanEditor);
export const PlansScreen = withStay(Plans);
