import openApiDocument from '../../server/openapi.json';

const { schemas } = openApiDocument.components;

/** The server declares each limit, and the forms read it from the API's description. */
export const FIELD_LIMITS = {
    code: schemas.VerifyRequest.properties.code,
    name: schemas.ProfileUpdate.properties.name,
    subject: schemas.NewSupportThread.properties.subject,
    message: schemas.NewSupportThread.properties.message,
    body: schemas.NewSupportMessage.properties.body,
};
