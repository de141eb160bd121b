export * from './control/checkout-routes';
export * from './databases';
export * from './dev-server';
export * from './paperwork-scenarios';
export * from './scenarios';
export * from './scratch-stack';
export * from './stack';
export * from './telemetry-scenarios';
