export * from './eveningReminderDate';
export * from './planReminders';
