/**
 * Says that something changed, never what it now holds: a listener reads it
 * again through the API, where its access is checked.
 */
export interface LiveEvent {
  topic: LiveTopic;
  propertyId?: string;
  /** Set when one stay's guest should hear it too. */
  stayId?: string;
  /** Set when only this user should hear it. */
  userId?: string;
  /** The record that changed. */
  id?: string;
}

/** `access` means that a user's sessions, properties or permissions changed. */
export type LiveTopic = 'property' | 'turnover' | 'issue' | 'message' | 'notification' | 'team' | 'access';
