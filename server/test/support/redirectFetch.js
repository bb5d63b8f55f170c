/** Preloaded into the production entry point under test: sends `https://HOST/PATH` to `MOCK_ORIGIN/HOST/PATH`. */
const nativeFetch = global.fetch;

global.fetch = (url, options) => {
  const {host, pathname, search} = new URL(url);
  return nativeFetch(
    `${process.env.MOCK_ORIGIN}/${host}${pathname}${search}`,
    options,
  );
};
