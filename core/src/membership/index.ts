export * from './balance';
export * from './bookings';
export * from './injuries';
export * from './money';
export * from './retention';
export * from './search';
export * from './standing';
