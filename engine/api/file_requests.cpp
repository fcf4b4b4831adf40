#include "api/request_handlers.hpp"

namespace cyclora {

RequestHandlers getFileHandlers() { return {}; }

}  // namespace cyclora
