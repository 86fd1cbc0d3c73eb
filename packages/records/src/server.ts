// The rules that the API and its in-memory fake share. The app needs none of them.
export * from './merge/merge-push';
export * from './merge/pages';
export * from './refusal';
export * from './sign-in';
