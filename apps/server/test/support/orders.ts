export const getOrder = ({ shipper, params }) => shipper.api.getOrder({ params });
