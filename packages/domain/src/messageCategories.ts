export const messageCategories = ['question', 'maintenance', 'help'] as const;
export type MessageCategory = (typeof messageCategories)[number];

export const messageCategoryLabels: Record<MessageCategory, string> = {
  question: 'Question',
  maintenance: 'Maintenance',
  help: 'Help',
};
