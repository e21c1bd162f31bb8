import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useState } from "react";
import { openAccount } from "../storage/account";
import { useServices } from "./services";

const AccountContext = createContext(null);

// Key this by the token: each sign-in gets a cache of its own, which no late answer for the last one can reach.
export function AccountProvider({ token, userId, children }) {
  const { backend } = useServices();
  const [account] = useState(() => openAccount({ backend, token, userId }));
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount() {
  return use(AccountContext);
}
