// The phones' side of browser.web.js, where there is nothing to do.

export function prepareBrowser() {}

export function holdPage() {}

export function rememberFocus() {}

export function watchOtherTabs() {}
