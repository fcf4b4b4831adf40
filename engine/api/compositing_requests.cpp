#include "api/request_handlers.hpp"

namespace cyclora {

RequestHandlers getCompositingHandlers() { return {}; }

}  // namespace cyclora
