/** The purpose strings of iOS's permission prompts. `app.config.ts` puts them in the build. */
export const permissions = {
  location:
    'Pinroute shows your position on the map, finds contacts nearby and starts routes there.',
  contacts:
    'Pinroute imports the contacts that you choose, and changes them only when you write them back.',
  camera: 'Pinroute takes photos that you attach to a visit or note.',
  photos: 'Pinroute attaches the photos that you choose to a visit or note.',
} as const;
