export const cloudRoutes = {};
