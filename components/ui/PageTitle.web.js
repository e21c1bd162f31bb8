import Head from "expo-router/head";

export function PageTitle({ title }) {
  return (
    <Head>
      <title>{`${title} · Hearthstar`}</title>
    </Head>
  );
}
