export { PlanCodeEntry } from './plans/PlanCodeEntry';
export { SharedPlan } from './plans/SharedPlan';
export { CheckoutScreen, MessagesScreen, PlacesScreen, PlanScreen, PlansScreen } from './guest/stayScreens';
export { StaySettings } from './stay/StaySettings';
