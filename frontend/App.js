import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import DeviceProviders from "./src/components/layout/DeviceProviders";
import Root from "./src/navigation/Root";
import { makeQueryClient } from "./src/services/api/queryClient";
import { makeStore } from "./src/store";

export default function App() {
  const [store] = useState(makeStore);
  const [queryClient] = useState(makeQueryClient);
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <DeviceProviders>
            <Root />
          </DeviceProviders>
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}
