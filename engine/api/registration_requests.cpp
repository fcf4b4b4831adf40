#include "api/request_handlers.hpp"

namespace cyclora {

RequestHandlers getRegistrationHandlers() { return {}; }

}  // namespace cyclora
