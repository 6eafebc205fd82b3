export const standIn = (app, ...scene) => app.standIn(...scene);
