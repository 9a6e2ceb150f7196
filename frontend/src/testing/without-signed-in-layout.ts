// `renderApp` has a layout of its own for signed-in screens, and Jest cannot run `import()`.
jest.mock('@/features/navigation/LazySignedInLayout', () => ({
  LazySignedInLayout: { preload: async () => {} },
}));
