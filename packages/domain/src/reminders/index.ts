export * from './plan-reminders.ts';
export * from './reminder-kinds.ts';
