#pragma once

#include <functional>
#include <map>
#include <nlohmann/json.hpp>
#include <string>

#include "core/job_context.hpp"

namespace cyclora {

using RequestHandler = std::function<nlohmann::json(const nlohmann::json& params, const JobContext& context)>;
using RequestHandlers = std::map<std::string, RequestHandler>;

// Each returns the handlers of the like-named file in services/engine/, by request type.
RequestHandlers getFileHandlers();
RequestHandlers getRegistrationHandlers();
RequestHandlers getCompositingHandlers();

// executeRequest with a given table of handlers.
std::string dispatchRequest(const RequestHandlers& handlers, const std::string& requestJson,
                            const JobContext& context);

}  // namespace cyclora
