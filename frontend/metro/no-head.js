// The router wraps the app in a provider for <Head>, which no screen uses.
export const Head = { Provider: ({ children }) => children };
