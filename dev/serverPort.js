/** The dev server's port. The server's dev entries read the same variable. */
exports.SERVER_PORT = process.env.PORT ?? '3000'
